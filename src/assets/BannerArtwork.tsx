import type { ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

const PALM_POSITIONS = [
  'translate(22 132)',
  'translate(148 134) scale(0.8)',
  'translate(300 133) scale(0.9)',
  'translate(374 132)',
];

/** A coastal town below mountains. It fills its parent's width and sits on its bottom edge. */
export default function BannerArtwork(): ReactNode {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 390 170"
      preserveAspectRatio="xMidYMax slice"
    >
      <Circle cx={196} cy={62} r={30} fill="#FEF3C7" />
      <Circle cx={196} cy={62} r={20} fill="#FFB800" />
      <Path
        d="M0 84l34-20l26 12l44-24l52 34l34-12l40 10l46-28l38 20l34-14l42 24v84H0z"
        fill="#BFD7EA"
      />
      <Path
        d="M0 106l48-22l42 16l44-10l60 18l62-16l40 10l46-18l48 20v66H0z"
        fill="#9FB9D0"
      />
      {/* The fort */}
      <Path
        d="M44 134l3-46h5v5h5v-5h5v5h5v-5h5l1 18h6v4h6v-4h6v4h6v-4h6l1-12h5v5h5v-5h5v5h5v-5h4l3 40z"
        fill="#F2C879"
      />
      <Path
        d="M81 134v-10a7 7 0 0 1 14 0v10zM57 101h4v8h-4zM114 106h4v8h-4z"
        fill="#B45309"
      />
      {/* The mosque */}
      <Path d="M186 108c0-12 9-16 18-23c9 7 18 11 18 23z" fill="#2B8BB5" />
      <Path
        d="M170 134v-26h68v26zM242 134V84h-2v-4h3V68h8v12h3v4h-2v50z"
        fill="#FFFFFF"
      />
      <Path d="M242 68l5-10l5 10z" fill="#2B8BB5" />
      <Path
        d="M179 134v-11a5 5 0 0 1 10 0v11zM198 134v-13a6 6 0 0 1 12 0v13zM219 134v-11a5 5 0 0 1 10 0v11z"
        fill="#9FB9D0"
      />
      {/* The houses */}
      <Path d="M260 134v-22h28v22zM312 134v-30h26v30z" fill="#FFFFFF" />
      <Path d="M338 134v-20h24v20z" fill="#FFFBEB" />
      <Path
        d="M265 118h5v7h-5zM278 118h5v7h-5zM317 110h5v7h-5zM328 110h5v7h-5zM322 124h6v10h-6zM347 120h6v7h-6z"
        fill="#64748B"
      />
      {PALM_POSITIONS.map(transform => (
        <G key={transform} transform={transform}>
          <Path d="M-1.5 3l1-31h2l1 31z" fill="#92400E" />
          <Path
            d="M0-28c-6-6-13-4-17 2c6-3 11-3 17-2c-7 0-11 5-12 11c3-5 7-9 12-11c5 2 9 6 12 11c-1-6-5-11-12-11c6-1 11-1 17 2c-4-6-11-8-17-2c1-5 4-8 8-10c-5 0-8 3-8 7c-1-4-4-7-9-7c4 2 8 5 9 10z"
            fill="#047857"
          />
        </G>
      ))}
      <Rect y={134} width={390} height={6} fill="#F5DFAE" />
      <Rect y={140} width={390} height={30} fill="#7CC4E8" />
    </Svg>
  );
}
