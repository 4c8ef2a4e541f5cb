import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { SUN } from '../../theme/colors';
import { Bird, Cloud, Halo, Pine, Sparkle, Stars, STROKE, type Artwork } from './shapes';

export const MOON_OVER_HILLS: Artwork = {
  sky: ['#2A2260', '#9A86D8'],
  hasDarkSky: true,
  backgroundColor: '#211A4D',
  scene: (
    <>
      <Stars />
      <Halo x={138} y={90} radius={62} color="#D9CFFF" />
      <Path d="M138 66a25 25 0 1 0 24 32 21 21 0 0 1-24-32Z" fill="#FBE6A8" />
      <Sparkle x={70} y={84} color="#FBE6A8" />
      <Sparkle x={186} y={110} scale={0.7} color="#FFFFFF" />
      <Path d="M0 142c30-24 62-22 98-2s86-20 142-6v106H0Z" fill="#7562BE" />
      <Path d="M0 170c50 2 84-12 122-18s78 0 118 14v74H0Z" fill="#54439E" />
      <Pine x={176} y={156} scale={0.55} color="#392C7A" />
      <Pine x={194} y={160} scale={0.42} color="#392C7A" />
      <Path d="M0 168c44-12 84 4 124 16s80 8 116 0v56H0Z" fill="#392C7A" />
      <Path d="M50 172v-16h-4l17-14 17 14h-4v18Z" fill="#211A4D" />
      <Rect x={59} y={157} width={8} height={8} rx={1} fill={SUN} />
    </>
  ),
};

export const TEMPLE_BELL: Artwork = {
  sky: ['#F5C58C', '#FDEBC6'],
  hasDarkSky: false,
  backgroundColor: '#4A241B',
  scene: (
    <>
      <Halo x={120} y={122} radius={100} color="#FFFFFF" />
      <Path d="M0 150c14-40 30-44 46-14 30 30 110 34 144 2 16-42 36-36 50 0v102H0Z" fill="#E9AE7A" />
      <Path d="M0 178c60-16 170-12 240-2v64H0Z" fill="#C47C50" />
      <Path d="M64 80h8v130h-8ZM168 80h8v130h-8ZM58 86h124v6H58ZM118 90h4v14h-4Z" fill="#6E3424" />
      <Path
        d="M82 58h76c8 10 22 14 42 10-4 10-12 14-22 14H62c-10 0-18-4-22-14 20 4 34 0 42-10Z"
        fill="#9A422C"
      />
      <Path d="M76 52q2 6 10 6h68q8 0 10-6" {...STROKE} stroke="#6E3424" strokeWidth={4} />
      <Path d="M120 101c13 0 19 8 19 22 0 12 1 20 5 27H96c4-7 5-15 5-27 0-14 6-22 19-22Z" fill="#B5792A" />
      <Rect x={93} y={148} width={54} height={7} rx={3.5} fill="#8C5A1E" />
      <Path d="M103 118h34M101 141h38" {...STROKE} stroke={SUN} strokeWidth={1.5} />
      <Circle cx={120} cy={130} r={4.5} fill={SUN} />
      <G {...STROKE} stroke="#C47C50" strokeWidth={2}>
        <Path d="M90 118q-5 10 0 20M150 118q5 10 0 20" />
        <Path d="M83 112q-8 16 0 32M157 112q8 16 0 32" opacity={0.5} />
      </G>
      <Path d="M40 192h160v8h14v40H26v-40h14Z" fill="#6E3424" />
      <Bird x={26} y={88} color="#9A422C" />
    </>
  ),
};

export const ROAD_AT_DUSK: Artwork = {
  sky: ['#7C4C8E', '#FBB987'],
  hasDarkSky: true,
  backgroundColor: '#341B40',
  scene: (
    <>
      <Halo x={104} y={116} radius={72} color="#FFE2A6" />
      <Circle cx={104} cy={116} r={27} fill="#FFE2A6" />
      <Path d="M30 84h44M46 93h40M160 72h40" {...STROKE} stroke="#FBD0BE" strokeWidth={4} opacity={0.5} />
      <Path d="M0 118c36-8 64 14 104 12s84-26 136-14v124H0Z" fill="#B5628A" />
      <Path d="M0 150c56 0 104-16 150-16 34 0 62 6 90 12v94H0Z" fill="#814373" />
      <Path d="M0 170c70-10 160 16 240 2v68H0Z" fill="#592E5C" />
      <Path
        d="M153 135c-44 10-4 18-20 28-18 10-76 16-90 77h112c-22-40 14-52 10-72-3-18-38-22-6-33Z"
        fill="#F3B596"
      />
      <Path
        d="M148 168c-8 12-36 18-46 44"
        {...STROKE}
        stroke="#FFF3DC"
        strokeWidth={2}
        strokeDasharray="6 7"
      />
      <Path d="M148 136v-15h-4l18-14 18 14h-4v16Z" fill="#341B40" />
      <Path d="M153 124h7v12h-7ZM165 123h6v6h-6Z" fill={SUN} />
      <G fill="#341B40">
        <Ellipse cx={194} cy={122} rx={7} ry={13} />
        <Ellipse cx={44} cy={140} rx={11} ry={21} />
        <Path d="M193 130h2v11h-2ZM42.5 156h3v18h-3Z" />
      </G>
    </>
  ),
};

export const CAMPFIRE: Artwork = {
  sky: ['#171B36', '#5A3550'],
  hasDarkSky: true,
  backgroundColor: '#22141F',
  scene: (
    <>
      <Stars />
      <Pine x={22} y={160} scale={1.7} color="#251B33" />
      <Pine x={56} y={160} scale={1.05} color="#2F2039" />
      <Pine x={188} y={160} scale={1.1} color="#2F2039" />
      <Pine x={222} y={160} scale={1.5} color="#251B33" />
      <Path d="M0 160c70-8 170-8 240 0v80H0Z" fill="#38202C" />
      <Halo x={120} y={134} radius={80} color="#FF9A4D" />
      <Ellipse cx={120} cy={176} rx={62} ry={12} fill="#B85A34" opacity={0.45} />
      <Path d="M92 176l56-14" {...STROKE} stroke="#6A3826" strokeWidth={10} />
      <Path d="M92 162l56 14" {...STROKE} stroke="#8A4B2E" strokeWidth={10} />
      <Path
        d="M118 80c16 12 20 26 18 38 4-2 7-6 8-11 14 24 6 55-24 55-28 0-36-28-20-50 1 5 3 8 6 9-2-16 14-24 12-41Z"
        fill="#F2703A"
      />
      <Path d="M121 110c2 14 17 20 17 35 0 10-8 17-18 17s-18-7-18-16c0-14 16-20 19-36Z" fill="#FBAE4A" />
      <Path d="M120 136c4 7 9 11 9 17a9 9 0 0 1-18 0c0-6 6-10 9-17Z" fill="#FFF0BE" />
      <Path
        d="M100 88v1M142 80v1M128 64v1M152 96v1M110 70v1"
        {...STROKE}
        stroke="#FBAE4A"
        strokeWidth={2.4}
      />
    </>
  ),
};

export const KITE: Artwork = {
  sky: ['#8FCBF2', '#E6F6FB'],
  hasDarkSky: false,
  backgroundColor: '#23492C',
  scene: (
    <>
      <Cloud x={52} y={88} scale={1.3} color="#FFFFFF" opacity={0.9} />
      <Cloud x={200} y={134} color="#FFFFFF" opacity={0.9} />
      <Path d="M20 122h40c10 0 10-12 2-12M34 131h34" {...STROKE} stroke="#FFFFFF" strokeWidth={2} />
      <Path d="M0 166c50-22 96-10 136 0s70-6 104-10v84H0Z" fill="#B5DB8E" />
      <Path d="M0 180c60 10 130-18 240 2v58H0Z" fill="#6DB066" />
      <Path d="M138 84C120 140 76 190 0 232" {...STROKE} stroke="#FFFFFF" strokeWidth={1} />
      <Path d="M121 120c-6 16 22 12 22 24s18 8 26 4" {...STROKE} stroke="#D9534A" strokeWidth={1.6} />
      <Path d="M124 128l9 10 2-9-13 8ZM144 147l12 9v-10l-11 11Z" fill="#F2A93B" />
      <G transform="translate(138 84) rotate(25)">
        <Path d="M0-26 24 0 0 40-24 0Z" fill="#FFF6E0" />
        <Path d="M0-26 24 0H0ZM0 0v40L-24 0Z" fill="#EA6557" />
        <Path d="M0 0h24L0 40Z" fill={SUN} />
      </G>
    </>
  ),
};
