import { useState, type PointerEvent, type ReactNode } from 'react';

import type { SignaturePadProps, Stroke } from '../../../mobile/src/platform/signature';

function getPoint({ clientX, clientY, currentTarget }: PointerEvent): number[] {
  const { left, top } = currentTarget.getBoundingClientRect();
  return [clientX - left, clientY - top];
}

export function BrowserSignaturePad({ penColor, onChange }: SignaturePadProps): ReactNode {
  const [strokes, setStrokes] = useState<Stroke[]>([]);

  function startStroke(event: PointerEvent): void {
    event.currentTarget.setPointerCapture(event.pointerId);
    setStrokes([...strokes, [getPoint(event)]]);
  }

  function extendStroke(event: PointerEvent): void {
    if (!event.currentTarget.hasPointerCapture(event.pointerId)) return;
    const point = getPoint(event);
    setStrokes((current) => [...current.slice(0, -1), [...(current.at(-1) ?? []), point]]);
  }

  return (
    <svg
      style={{ width: '100%', height: '100%', touchAction: 'none', cursor: 'crosshair' }}
      fill="none"
      stroke={penColor}
      strokeWidth={2}
      strokeLinecap="round"
      strokeLinejoin="round"
      onPointerDown={startStroke}
      onPointerMove={extendStroke}
      onPointerUp={() => onChange(strokes)}
    >
      {strokes.map((stroke, index) => (
        <polyline key={index} points={stroke.join(' ')} />
      ))}
    </svg>
  );
}
