import type { Theme } from './theme';

export type ButtonVariant = 'primary' | 'outline' | 'muted' | 'danger' | 'inverse' | 'link';

export function getButtonColors(
  { colors }: Theme,
  variant: ButtonVariant,
): { background: string; content: string } {
  return {
    primary: { background: colors.primary, content: colors.onPrimary },
    outline: { background: 'transparent', content: colors.text },
    muted: { background: colors.mutedSurface, content: colors.text },
    danger: { background: colors.danger, content: colors.onPrimary },
    inverse: { background: colors.text, content: colors.background },
    link: { background: 'transparent', content: colors.primaryText },
  }[variant];
}
