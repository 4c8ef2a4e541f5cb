import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { SEA, SUN } from '../../theme/colors';
import { Bird, Cloud, Halo, LilyPad, Pine, STROKE, type Artwork } from './shapes';

export const SUN_OVER_WAVES: Artwork = {
  sky: ['#B4DCEC', '#FDF0D5'],
  hasDarkSky: false,
  backgroundColor: '#08455C',
  scene: (
    <>
      <Halo x={142} y={104} radius={66} color={SUN} />
      <Circle cx={142} cy={104} r={26} fill={SUN} />
      <Cloud x={50} y={104} color="#FFFFFF" opacity={0.75} />
      <Bird x={72} y={62} color={SEA.near} />
      <Bird x={92} y={73} scale={0.7} color={SEA.near} />
      <Path d="M0 130c30-10 56-8 84-2s56 4 84-2 50-4 72 2v112H0Z" fill={SEA.far} />
      <Path d="M0 148c32-20 66-16 104-2s88 16 136-8v102H0Z" fill={SEA.foam} opacity={0.85} />
      <Path d="M0 153c32-20 66-17 104-5s88 17 136-5v97H0Z" fill={SEA.middle} />
      <Path d="M0 176c40 8 68-2 104-8s88-4 136 14v58H0Z" fill={SEA.foam} opacity={0.6} />
      <Path d="M0 178c40 8 68 0 104-6s88-4 136 11v57H0Z" fill={SEA.near} />
    </>
  ),
};

export const RIPPLES: Artwork = {
  sky: ['#BFE8DC', '#EEF9F1'],
  hasDarkSky: false,
  backgroundColor: '#0F4A4A',
  scene: (
    <>
      <Halo x={120} y={88} radius={70} color="#4FB3A3" />
      <Rect y={120} width={240} height={120} fill="#2B8580" />
      <Ellipse cx={120} cy={162} rx={150} ry={42} fill="#3C9C92" />
      <Ellipse cx={120} cy={159} rx={106} ry={31} fill="#58B5A5" />
      <Ellipse cx={120} cy={156} rx={68} ry={20} fill="#82CFBB" />
      <Ellipse cx={120} cy={154} rx={34} ry={10} fill="#B9E8D7" />
      <G {...STROKE} stroke="#FFFFFF" strokeWidth={1.5}>
        <Ellipse cx={120} cy={153} rx={14} ry={4} />
        <Ellipse cx={120} cy={155} rx={50} ry={14.5} opacity={0.7} />
        <Ellipse cx={120} cy={157} rx={87} ry={25} opacity={0.4} />
      </G>
      <Path d="M120 62c8 13 16 22 16 32a16 16 0 0 1-32 0c0-10 8-19 16-32Z" fill="#FFFFFF" />
      <Path d="M111 94a9 9 0 0 0 7 9" {...STROKE} stroke="#82CFBB" strokeWidth={2.5} />
      <Circle cx={120} cy={138} r={3} fill="#FFFFFF" />
    </>
  ),
};

export const FOREST_STREAM: Artwork = {
  sky: ['#CDE9D2', '#F8F5D6'],
  hasDarkSky: false,
  backgroundColor: '#143F31',
  scene: (
    <>
      <Halo x={124} y={84} radius={48} color={SUN} />
      <Circle cx={124} cy={84} r={16} fill="#FFFBE8" />
      <Path d="M0 96c40-18 80 2 122 20 40-22 80-34 118-22v146H0Z" fill="#A9D3B0" />
      <Pine x={86} y={126} scale={0.6} color="#72B38C" />
      <Pine x={160} y={124} scale={0.7} color="#72B38C" />
      <Path d="M0 118c44-4 84 4 122 10 40-8 80-12 118-8v120H0Z" fill="#72B38C" />
      <Path d="M0 152c60-12 170-8 240 4v84H0Z" fill="#46926C" />
      <Path
        d="M119 127c-22 10 18 14 4 26-12 10-66 18-72 87h128c-40-44-24-56-24-76 0-22-42-26-29-37Z"
        fill="#BDE7EE"
      />
      <Path d="M126 162h14M104 176h20M92 196h16M122 190h12" {...STROKE} stroke="#FFFFFF" strokeWidth={2} />
      <Path d="M138 184c0-12 22-14 26 0ZM76 180c0-9 16-11 20 0Z" fill="#7C948E" />
      <Pine x={62} y={150} scale={1.2} color="#2F7757" />
      <Pine x={184} y={154} scale={1.3} color="#2F7757" />
      <Pine x={24} y={190} scale={2.4} color="#1D5741" />
      <Pine x={220} y={196} scale={2.2} color="#1D5741" />
    </>
  ),
};

const PETALS = [
  [-72, '#E2789F'],
  [72, '#E2789F'],
  [-46, '#EF97B7'],
  [46, '#EF97B7'],
  [-22, '#F8BCD1'],
  [22, '#F8BCD1'],
  [0, '#FFF0F4'],
] as const;

export const LOTUS: Artwork = {
  sky: ['#F9D9E2', '#FEF2E2'],
  hasDarkSky: false,
  backgroundColor: '#1B4744',
  scene: (
    <>
      <Halo x={120} y={118} radius={84} color="#EF97B7" />
      <Rect y={138} width={240} height={102} fill="#8CC4B8" />
      <Path d="M0 176c70-10 160 12 240-2v66H0Z" fill="#5FA69B" />
      <Path d="M196 160c3-20 2-34-1-48" {...STROKE} stroke="#2E7A63" strokeWidth={2.5} />
      <Path d="M195 116c-12-6-9-20-2-28 9 7 14 21 2 28Z" fill="#E2789F" />
      <LilyPad x={40} y={156} color="#3F8F73" />
      <LilyPad x={202} y={166} scale={0.9} color="#3F8F73" />
      <LilyPad x={62} y={192} scale={1.2} color="#2E7A63" />
      <LilyPad x={120} y={158} scale={1.9} color="#2E7A63" />
      {PETALS.map(([angle, color]) => (
        <Path
          key={angle}
          d="M0 0C-22-14-16-46 0-64 16-46 22-14 0 0Z"
          transform={`translate(120 156) rotate(${angle})`}
          fill={color}
        />
      ))}
      <Path d="M150 190h26M166 197h22" {...STROKE} stroke="#FFFFFF" strokeWidth={1.5} opacity={0.5} />
    </>
  ),
};

const GOLDEN_RATIO = 1.618;

// Golden-ratio steps spread the drops evenly without a visible grid.
const RAIN_PATH = Array.from({ length: 70 }, (_, index) => {
  const x = Math.round(index * GOLDEN_RATIO * 240) % 240;
  const y = index * 3;
  return `M${x} ${y}l-3 10`;
}).join('');

export const RAIN_ON_ROOF: Artwork = {
  sky: ['#46607F', '#9DB4C8'],
  hasDarkSky: true,
  backgroundColor: '#1C2D42',
  scene: (
    <>
      <Cloud x={52} y={72} scale={1.7} color="#C9D7E4" opacity={0.45} />
      <Cloud x={176} y={58} scale={1.4} color="#C9D7E4" opacity={0.3} />
      <Path d="M0 146c30-26 60-16 90-4s100-30 150-6v104H0Z" fill="#5D7A96" />
      <Rect y={176} width={240} height={64} fill="#324B66" />
      <Rect x={68} y={128} width={104} height={50} fill="#EAD9B8" />
      <Rect x={68} y={128} width={104} height={11} fill="#C4AE8A" />
      <Path
        d="M80 96h80c6 16 18 26 36 26-3 8-9 11-16 11H60c-7 0-13-3-16-11 18 0 30-10 36-26Z"
        fill="#B9583E"
      />
      <Path
        d="M90 99 76 131M102 99l-8 32M114 99l-3 32M126 99l3 32M138 99l8 32M150 99l14 32"
        {...STROKE}
        stroke="#8E3E2C"
        strokeWidth={1.5}
      />
      <Path d="M74 90q2 6 10 6h72q8 0 10-6" {...STROKE} stroke="#7A3425" strokeWidth={4} />
      <Rect x={84} y={146} width={20} height={32} rx={2} fill="#6B4434" />
      <Circle cx={140} cy={156} r={12} fill="#F7B94E" />
      <Path d="M128 156h24M140 144v24" stroke="#6B4434" strokeWidth={1.5} />
      <Path d="M126 186h28M132 193h16" {...STROKE} stroke={SUN} strokeWidth={2.5} opacity={0.6} />
      <Path d={RAIN_PATH} {...STROKE} stroke="#FFFFFF" strokeWidth={1.1} opacity={0.5} />
    </>
  ),
};
