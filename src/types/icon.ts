import type { ComponentType } from 'react';

/** A Lucide icon. */
export type IconComponent = ComponentType<{ size?: number; color?: string; strokeWidth?: number }>;
