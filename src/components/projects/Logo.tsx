import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { TILE_PITCH, TILE_RADIUS, TILE_ROWS, TILE_SIDE, VIEW_SIDE } from '../../config/logo';
import { colors } from '../../config/theme';

interface LogoProps {
  size: number;
}

export function Logo({ size }: LogoProps) {
  const gradientId = useId();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${VIEW_SIDE} ${VIEW_SIDE}`}>
        <Defs>
          <LinearGradient
            id={gradientId}
            gradientUnits="userSpaceOnUse"
            x1={TILE_SIDE}
            y1={TILE_SIDE}
            x2={VIEW_SIDE - TILE_SIDE}
            y2={VIEW_SIDE - TILE_SIDE}
          >
            <Stop offset={0} stopColor={colors.accent} />
            <Stop offset={1} stopColor={colors.accentEnd} />
          </LinearGradient>
        </Defs>
        {TILE_ROWS.flatMap((row, rowIndex) =>
          [...row].map(
            (tile, columnIndex) =>
              tile !== ' ' && (
                <Rect
                  key={`${rowIndex}-${columnIndex}`}
                  x={columnIndex * TILE_PITCH}
                  y={rowIndex * TILE_PITCH}
                  width={TILE_SIDE}
                  height={TILE_SIDE}
                  rx={TILE_RADIUS}
                  fill={tile === 'o' ? colors.text : `url(#${gradientId})`}
                />
              ),
          ),
        )}
      </Svg>
    </View>
  );
}
