import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import type { ItemType } from '../../domain/item';
import { useColors } from '../theme';
import type { ColorName } from '../tokens';

import { GLYPHS, type GlyphName } from './glyphs';

const TYPE_GLYPHS: Record<ItemType, GlyphName> = {
  product: 'box',
  document: 'person',
  contract: 'signature',
};

interface Position {
  x: number;
  y: number;
}

interface StrokeProps {
  path: string;
  color: ColorName;
  width: number;
}

export function Stroke({ path, color, width }: StrokeProps): ReactNode {
  return (
    <Path
      d={path}
      fill="none"
      stroke={useColors()[color]}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

/** Centred on its position. */
export function Glyph({
  x,
  y,
  name,
  size,
  color,
}: Position & { name: GlyphName; size: number; color: ColorName }): ReactNode {
  return (
    <G transform={`translate(${x - size / 2} ${y - size / 2}) scale(${size / 24})`}>
      <Stroke path={GLYPHS[name]} color={color} width={2.2} />
    </G>
  );
}

interface PaperProps extends Position {
  angle?: number;
  scale?: number;
  /** Draws the type's tile and lines of text. Without it the sheet holds only `children`. */
  type?: ItemType;
  children?: ReactNode;
}

/** A 100 × 132 sheet centred on its position, which is also the origin of `children`. */
export function Paper({ x, y, angle = 0, scale = 1, type, children }: PaperProps): ReactNode {
  const colors = useColors();
  return (
    <G transform={`translate(${x} ${y}) rotate(${angle}) scale(${scale})`}>
      <Rect
        x={-50}
        y={-62}
        width={100}
        height={132}
        rx={13}
        fill={colors.onAccent}
        opacity={0.05}
      />
      <Rect
        x={-50}
        y={-66}
        width={100}
        height={132}
        rx={13}
        fill={colors.paper}
        stroke={colors.paperLine}
        strokeWidth={1.5}
      />
      {type && (
        <>
          <Rect x={-37} y={-53} width={34} height={34} rx={10} fill={colors[`${type}Tint`]} />
          <Glyph x={-20} y={-36} name={TYPE_GLYPHS[type]} size={21} color={type} />
          <Stroke path="M-34 0h60M-34 16h40M-34 32h50" color="paperLine" width={6} />
        </>
      )}
      {children}
    </G>
  );
}

/** The amber disc that every illustration shares with the app icon. */
export function Medallion({ x, y, glyph }: Position & { glyph: GlyphName }): ReactNode {
  const colors = useColors();
  return (
    <>
      <Circle cx={x} cy={y} r={25} fill={colors.accent} stroke={colors.surface} strokeWidth={4} />
      <Glyph x={x} y={y} name={glyph} size={26} color="onAccent" />
    </>
  );
}
