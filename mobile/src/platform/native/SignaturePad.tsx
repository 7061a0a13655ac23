import { useRef, type ReactNode } from 'react';
import SignatureView, { type SignatureViewRef } from 'react-native-signature-canvas';

import type { SignaturePadProps } from '../signature';
import { reportError } from './reportError';

interface PointGroup {
  points: { x: number; y: number }[];
}

export function SignaturePad({
  penColor,
  backgroundColor,
  onChange,
}: SignaturePadProps): ReactNode {
  const viewRef = useRef<SignatureViewRef>(null);

  function handleData(json: string): void {
    const groups = JSON.parse(json) as PointGroup[];
    onChange(groups.map(({ points }) => points.map(({ x, y }) => [x, y])));
  }

  return (
    <SignatureView
      ref={viewRef}
      penColor={penColor}
      minDistance={2}
      // Without it, an enclosing scroll view on Android takes over a vertical stroke.
      nestedScrollEnabled
      webStyle={`
        .m-signature-pad, .m-signature-pad--body {
          border: none; box-shadow: none; background-color: ${backgroundColor};
        }
        .m-signature-pad--footer { display: none; }
      `}
      onEnd={() => viewRef.current?.getData()}
      onGetData={handleData}
      onError={reportError}
    />
  );
}
