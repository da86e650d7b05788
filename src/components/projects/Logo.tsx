import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { colors } from '../../config/theme';

/** `#` is a gradient tile and `o` a white one. */
const TILE_ROWS = [' ### ', '#####', '#o#o#', '#####', ' ### '];
const TILE_PITCH = 12;
const TILE_SIDE = 10;
const TILE_RADIUS = 2.4;
const VIEW_SIDE = (TILE_ROWS.length - 1) * TILE_PITCH + TILE_SIDE;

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
