import { DARK_THEME, LIGHT_THEME } from '@/constants/theme';

const COLOR_ROLES = [
  'primary',
  'primaryContainer',
  'onPrimaryContainer',
  'background',
  'surface',
  'surfaceVariant',
  'raisedSurface',
  'onSurface',
  'onSurfaceVariant',
  'outline',
  'outlineVariant',
  'backdrop',
] as const;

/** Gives the preview's style sheets the app's colours, as `var(--role)`. */
export function setThemeVariables(): void {
  for (const role of COLOR_ROLES) {
    document.documentElement.style.setProperty(
      `--${role}`,
      `light-dark(${LIGHT_THEME.colors[role]}, ${DARK_THEME.colors[role]})`,
    );
  }
}
