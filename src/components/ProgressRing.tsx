import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { COLORS } from '../constants/theme';

const STROKE_WIDTH = 10;

interface ProgressRingProps {
  /** The filled share of the ring, from 0 to 1. */
  fraction: number;
  size?: number;
  color?: string;
  children: ReactNode;
}

export function ProgressRing({
  fraction,
  size = 264,
  color = COLORS.accent,
  children,
}: ProgressRingProps): ReactElement {
  const center = size / 2;
  const circle = {
    cx: center,
    cy: center,
    r: center - STROKE_WIDTH / 2,
    strokeWidth: STROKE_WIDTH,
    fill: 'none',
  };
  const circumference = 2 * Math.PI * circle.r;
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View style={styles.drawing}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={COLORS.input} />
          {fraction > 0 && (
            <Circle
              {...circle}
              stroke={color}
              strokeLinecap="round"
              strokeDasharray={[circumference * fraction, circumference]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center', gap: 4 },
  drawing: { ...StyleSheet.absoluteFill, transform: [{ rotate: '-90deg' }] },
});
