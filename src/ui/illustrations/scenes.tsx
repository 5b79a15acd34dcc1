import type { ReactNode } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import type { Colors } from '../tokens';

import { Glyph, Medallion, Paper, Stroke } from './shapes';

/** Each scene is drawn on a 300 × 200 canvas. */
export const SCENES = {
  phone: (colors) => (
    <>
      <Circle cx={150} cy={100} r={88} fill={colors.documentTint} />
      <Rect
        x={98}
        y={6}
        width={104}
        height={188}
        rx={22}
        fill={colors.background}
        stroke={colors.primary}
        strokeWidth={5}
      />
      <Stroke path="M139 19h22" color="primary" width={6} />
      <Paper x={138} y={88} angle={-9} scale={0.56} type="product" />
      <Paper x={158} y={116} angle={6} scale={0.62} type="document" />
      <Medallion x={204} y={156} glyph="lock" />
    </>
  ),
  safe: (colors) => (
    <>
      <Circle cx={150} cy={100} r={88} fill={colors.contractTint} />
      <Paper x={124} y={62} angle={-10} scale={0.7} type="contract" />
      <Paper x={174} y={58} angle={8} scale={0.7} type="product" />
      <Stroke path="M104 182v8M196 182v8" color="primary" width={10} />
      <Rect x={80} y={76} width={140} height={108} rx={18} fill={colors.primary} />
      <Rect
        x={91}
        y={87}
        width={118}
        height={86}
        rx={10}
        fill="none"
        stroke={colors.textTertiary}
        strokeWidth={1.5}
      />
      <Stroke path="M80 102v12M80 146v12" color="textTertiary" width={8} />
      <Circle cx={138} cy={130} r={24} fill={colors.onPrimary} />
      <Circle
        cx={138}
        cy={130}
        r={18}
        fill="none"
        stroke={colors.textTertiary}
        strokeWidth={4}
        strokeDasharray="1.5 7.9"
      />
      <Circle cx={138} cy={130} r={10} fill={colors.primary} />
      <Stroke path="M138 130l5-5" color="onPrimary" width={3} />
      <Stroke path="M186 114v26" color="onPrimary" width={7} />
      <Medallion x={222} y={164} glyph="key" />
    </>
  ),
  originals: (colors) => (
    <>
      <Circle cx={150} cy={100} r={88} fill={colors.productTint} />
      <Paper x={182} y={94} angle={9} scale={1.05}>
        <Stroke path="M-16-42h48M-16-26h48M-16-10h32" color="paperLine" width={6} />
        <Glyph x={10} y={20} name="signature" size={34} color="contract" />
      </Paper>
      <Rect
        x={72}
        y={44}
        width={92}
        height={128}
        rx={12}
        fill={colors.document}
        transform="rotate(-8 118 108)"
      />
      <Circle cx={116} cy={94} r={22} fill="none" stroke={colors.documentTint} strokeWidth={3} />
      <Stroke
        path="M94 97l44-6M113 72c-11 14-8 34 6 44M113 72c14 10 17 30 6 44"
        color="documentTint"
        width={2.5}
      />
      <Stroke path="M101 141l43-6M112 152l24-3.4" color="documentTint" width={5} />
      <Medallion x={216} y={160} glyph="bell" />
    </>
  ),
  papers: () => (
    <>
      <Paper x={76} y={112} angle={-11} type="product" />
      <Paper x={224} y={112} angle={11} type="contract" />
      <Paper x={150} y={88} scale={1.06} type="document" />
      <Medallion x={198} y={152} glyph="bell" />
    </>
  ),
  archive: (colors) => (
    <>
      <Paper x={122} y={72} angle={-8} scale={0.8} type="product" />
      <Paper x={180} y={70} angle={7} scale={0.8} type="contract" />
      <Path d="M74 110h152v58a14 14 0 0 1-14 14H88a14 14 0 0 1-14-14Z" fill={colors.surfaceMuted} />
      <Rect x={64} y={96} width={172} height={24} rx={9} fill={colors.paperLine} />
      <Stroke path="M132 144h36" color="textTertiary" width={8} />
      <Medallion x={224} y={164} glyph="plus" />
    </>
  ),
  magnifier: (colors) => (
    <>
      <Paper x={132} y={98} angle={-6} scale={1.1} type="document" />
      <Stroke path="M208 146l28 30" color="primary" width={12} />
      <Circle
        cx={184}
        cy={120}
        r={35}
        fill={colors.warningTint}
        stroke={colors.accent}
        strokeWidth={8}
      />
      <Glyph x={184} y={120} name="question" size={36} color="warning" />
    </>
  ),
  error: () => (
    <>
      <Paper x={146} y={98} angle={-5} scale={1.1}>
        <Stroke path="M-32-42h56M-32-26h38M-32 30h44M-32 46h28" color="paperLine" width={6} />
        <Stroke path="M-50 6l16-10 16 12L0-6l16 12 17-12 17 8" color="danger" width={2.5} />
      </Paper>
      <Medallion x={204} y={156} glyph="alert" />
    </>
  ),
  missing: (colors) => (
    <>
      <Rect
        x={94}
        y={26}
        width={108}
        height={144}
        rx={14}
        fill="none"
        stroke={colors.textTertiary}
        strokeWidth={2}
        strokeDasharray="7 8"
      />
      <Stroke path="M116 62h62M116 80h42M116 98h52" color="paperLine" width={6} />
      <Medallion x={200} y={156} glyph="question" />
    </>
  ),
  locked: () => (
    <>
      <Paper x={126} y={100} angle={-9} type="product" />
      <Paper x={166} y={96} angle={5} scale={1.06}>
        <Stroke
          path="M-30-34h.1M-15-34h.1M0-34h.1M15-34h.1M30-34h.1"
          color="textTertiary"
          width={8}
        />
        <Stroke path="M-32-6h60M-32 10h40M-32 26h50" color="paperLine" width={6} />
      </Paper>
      <Medallion x={212} y={158} glyph="lock" />
    </>
  ),
  unlimited: () => (
    <>
      <Paper x={54} y={126} angle={-22} scale={0.72} type="contract" />
      <Paper x={246} y={126} angle={22} scale={0.72} type="product" />
      <Paper x={96} y={104} angle={-11} scale={0.88} type="product" />
      <Paper x={204} y={104} angle={11} scale={0.88} type="contract" />
      <Paper x={150} y={88} type="document" />
      <Medallion x={150} y={160} glyph="infinity" />
    </>
  ),
  table: (colors) => (
    <>
      <Paper x={146} y={98} angle={-4} scale={1.1}>
        <Rect x={-36} y={-50} width={72} height={22} rx={6} fill={colors.successTint} />
        <Stroke
          path="M-36-8h72M-36 12h72M-36 32h72M-12-28v78M12-28v78"
          color="paperLine"
          width={2}
        />
      </Paper>
      <Medallion x={204} y={156} glyph="download" />
    </>
  ),
  scanner: () => (
    <>
      <Paper x={150} y={100} angle={-4} scale={0.95} type="contract" />
      <Stroke
        path="M80 48V30a12 12 0 0 1 12-12h18M190 18h18a12 12 0 0 1 12 12v18M80 152v18a12 12 0 0 0 12 12h18"
        color="primary"
        width={5}
      />
      <Medallion x={208} y={164} glyph="camera" />
    </>
  ),
  camera: (colors) => (
    <>
      <Rect x={116} y={34} width={60} height={36} rx={12} fill={colors.primary} />
      <Rect x={70} y={52} width={152} height={112} rx={20} fill={colors.primary} />
      <Circle cx={146} cy={108} r={34} fill={colors.onPrimary} />
      <Circle
        cx={146}
        cy={108}
        r={22}
        fill={colors.documentTint}
        stroke={colors.document}
        strokeWidth={4}
      />
      <Stroke path="M90 72h12" color="onPrimary" width={6} />
      <Medallion x={218} y={158} glyph="lock" />
    </>
  ),
  envelope: (colors) => (
    <>
      <Paper x={148} y={74} angle={4} scale={0.9} type="document" />
      <Path
        d="M72 88l76 44 76-44v78a14 14 0 0 1-14 14H86a14 14 0 0 1-14-14Z"
        fill={colors.surfaceMuted}
        stroke={colors.paperLine}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Medallion x={148} y={136} glyph="lock" />
    </>
  ),
  restore: (colors) => (
    <>
      <Rect
        x={168}
        y={18}
        width={92}
        height={164}
        rx={20}
        fill={colors.background}
        stroke={colors.primary}
        strokeWidth={5}
      />
      <Stroke path="M205 31h18" color="primary" width={5} />
      <Paper x={214} y={106} scale={0.56} type="product" />
      <Paper x={76} y={92} angle={-10} scale={0.72} type="contract" />
      <Paper x={100} y={112} angle={5} scale={0.72} type="document" />
      <Medallion x={156} y={150} glyph="restore" />
    </>
  ),
  verified: (colors) => (
    <>
      <Paper x={146} y={98} angle={-4} scale={1.1}>
        <Rect x={-36} y={-50} width={72} height={96} rx={8} fill={colors.successTint} />
        <Stroke
          path="M-27-30l4 4 8-9M-27-2l4 4 8-9M-27 26l4 4 8-9M-4-30h30M-4-2h22M-4 26h28"
          color="success"
          width={3}
        />
      </Paper>
      <Medallion x={204} y={156} glyph="check" />
    </>
  ),
} satisfies Record<string, (colors: Colors) => ReactNode>;
