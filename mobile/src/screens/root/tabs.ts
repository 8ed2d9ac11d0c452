import type { IconName } from '@/components/icon';

export const TABS = [
  { name: 'index', label: 'Today', icon: 'barbell-outline' },
  { name: 'program', label: 'Program', icon: 'list-outline' },
  { name: 'progress', label: 'Progress', icon: 'trending-up-outline' },
  { name: 'nutrition', label: 'Nutrition', icon: 'restaurant-outline' },
  { name: 'settings', label: 'Settings', icon: 'options-outline' },
] as const satisfies readonly { name: string; label: string; icon: IconName }[];
