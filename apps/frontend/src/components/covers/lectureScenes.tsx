import { Circle, G, Path, Rect } from 'react-native-svg';
import { SEA, SUN } from '../../theme/colors';
import { Bird, Cloud, Halo, Sparkle, Stars, STROKE, type Artwork } from './shapes';

const MOUNTAINS = (
  <>
    <Circle cx={172} cy={84} r={13} fill={SUN} />
    <Path d="M104 128l46-36 24 18 26-22 50 40Z" fill="#A999DE" />
    <Path d="M-8 128l34-30 14 10 34-38 60 58Z" fill="#6F59BD" />
    <Path d="M74 70l17 16-10-2-6 7-6-7-10 3Z" fill="#FFFFFF" />
  </>
);

export const MIRROR_LAKE: Artwork = {
  sky: ['#DAD2F6', '#FDEBE0'],
  hasDarkSky: false,
  backgroundColor: '#2E2466',
  scene: (
    <>
      <Bird x={122} y={72} scale={0.7} color="#6F59BD" />
      {MOUNTAINS}
      <Rect y={128} width={240} height={112} fill="#C4C4F0" />
      <G transform="translate(0 230.4) scale(1 -0.8)" opacity={0.45}>
        {MOUNTAINS}
      </G>
      <Path
        d="M0 128h240M40 142h34M150 150h40M84 160h26M160 166h24"
        {...STROKE}
        stroke="#FFFFFF"
        strokeWidth={1.2}
        opacity={0.8}
      />
    </>
  ),
};

export const SPEECH_BUBBLES: Artwork = {
  sky: ['#FBD9E5', '#FDEBDD'],
  hasDarkSky: false,
  backgroundColor: '#5E1633',
  scene: (
    <>
      <Halo x={120} y={120} radius={104} color="#FFFFFF" />
      <Path d="M0 168c44-16 84-6 124 2s80 2 116-10v80H0Z" fill="#F4B4CA" />
      <Path
        d="M56 70h62a14 14 0 0 1 14 14v24a14 14 0 0 1-14 14H74l-16 14v-14h-2a14 14 0 0 1-14-14V84a14 14 0 0 1 14-14Z"
        fill="#B83566"
      />
      <Path d="M58 87h56M58 97h44M58 107h26" {...STROKE} stroke="#FFFFFF" strokeWidth={4} />
      <Path
        d="M130 102h54a14 14 0 0 1 14 14v20a14 14 0 0 1-14 14h-2v13l-15-13h-37a14 14 0 0 1-14-14v-20a14 14 0 0 1 14-14Z"
        fill="#FFFFFF"
      />
      <Path d="M157 139c-22-13-12-30 0-20 12-10 22 7 0 20Z" fill="#EF7FA6" />
      <Sparkle x={158} y={82} scale={1.5} color="#F2B23E" />
      <Sparkle x={92} y={144} color="#F2B23E" />
    </>
  ),
};

export const LIGHTHOUSE: Artwork = {
  sky: ['#12455F', '#6FB0C8'],
  hasDarkSky: true,
  backgroundColor: '#08384B',
  scene: (
    <>
      <Stars />
      <Cloud x={48} y={136} color="#FFFFFF" opacity={0.25} />
      <Path d="M140 86 0 62v56ZM140 86l100-16v38Z" fill="#FFF0BE" opacity={0.35} />
      <Halo x={140} y={86} radius={26} color="#FFF0BE" />
      <Path d="M0 152c40-10 80 2 120 0s80-10 120-2v90H0Z" fill={SEA.middle} />
      <Path d="M131 96h18l6 58h-30Z" fill="#FFFFFF" />
      <Path d="M130 107h20l1 12h-22ZM127.5 131h25l1.2 12h-27.4Z" fill="#E2604F" />
      <Rect x={133} y={79} width={14} height={14} fill={SUN} />
      <Path d="M129 80l11-12 11 12ZM127 92h26v5h-26Z" fill="#08384B" />
      <Path d="M96 176c6-18 22-24 44-24s38 6 48 24Z" fill="#08384B" />
      <Path d="M0 170c36-12 70-4 108 0s88 2 132-8v78H0Z" fill={SEA.near} />
    </>
  ),
};
