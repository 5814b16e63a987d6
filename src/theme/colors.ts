export const lightColors = {
  background: '#FFF9F5',
  surface: '#FFFFFF',
  border: '#E7E5E4',
  text: '#1C1917',
  secondaryText: '#57534E',
  disabled: '#A8A29E',
  primary: '#4F46E5',
  primaryTint: '#EEF2FF',
  onPrimary: '#FFFFFF',
  success: '#047857',
  successTint: '#ECFDF5',
  warning: '#B45309',
  warningTint: '#FFFBEB',
  danger: '#B91C1C',
  dangerTint: '#FEF2F2',
  inverseSurface: '#1C1917',
  inverseText: '#FFFFFF',
  inversePrimary: '#A5B4FC',
  shadow: '#4F46E514',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;
/** A color that has a matching `<name>Tint` background. */
export type AccentName = 'primary' | 'success' | 'warning' | 'danger';

export const darkColors: Colors = {
  background: '#0F172A',
  surface: '#1E293B',
  border: '#334155',
  text: '#F1F5F9',
  secondaryText: '#CBD5E1',
  disabled: '#64748B',
  primary: '#A5B4FC',
  primaryTint: '#312E81',
  onPrimary: '#0F172A',
  success: '#6EE7B7',
  successTint: '#064E3B',
  warning: '#FCD34D',
  warningTint: '#451A03',
  danger: '#FDA4AF',
  dangerTint: '#4C0519',
  inverseSurface: '#F1F5F9',
  inverseText: '#0F172A',
  inversePrimary: '#4F46E5',
  shadow: '#00000033',
};

export const memberColors = [
  { name: 'orange', value: '#C2410C' },
  { name: 'violet', value: '#7C3AED' },
  { name: 'teal', value: '#0E7490' },
  { name: 'green', value: '#047857' },
  { name: 'pink', value: '#DB2777' },
  { name: 'blue', value: '#2563EB' },
  { name: 'gold', value: '#A16207' },
  { name: 'indigo', value: '#4F46E5' },
  { name: 'slate', value: '#475569' },
  { name: 'red', value: '#DC2626' },
] as const;

/** The text color of each completion or redemption status. A rejection is never red. */
export const statusColors = {
  pending: 'warning',
  validated: 'success',
  granted: 'success',
  rejected: 'secondaryText',
} as const;

export const progressGradient = ['#F59E0B', '#7C3AED'] as const;
export const confettiColors = ['#F59E0B', '#7C3AED', '#EC4899', '#10B981', '#3B82F6'];
