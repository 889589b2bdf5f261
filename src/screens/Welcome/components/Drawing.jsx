import React from 'react';
import StyleSheet from 'react-native-extended-stylesheet';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { View } from '../../../components';
import { style } from '../Welcome.style';

// A house with its lights on and a keyhole for a door.
const Drawing = () => {
  const [accent, base, ink] = ['$colorAccent', '$colorBase', '$colorContent'].map((token) => StyleSheet.value(token));

  return (
    <View aria-hidden style={style.drawing}>
      <Svg height="100%" preserveAspectRatio="xMinYMax meet" viewBox="0 0 320 240" width="100%">
        <Circle cx={222} cy={78} fill={accent} r={58} />
        <G fill="none" stroke={ink} strokeLinecap="round" strokeLinejoin="round" strokeWidth={4}>
          <Path d="M58 96V50h22v30" fill={base} />
          <Path d="M68 38c-10-10 8-14 0-26" />
          <Path d="M36 122v112h176V122l-88-72Z" fill={base} />
          <Path d="M14 130 124 36l110 94h-26l-84-70-84 70Z" fill={ink} />
          <Circle cx={124} cy={108} fill={accent} r={15} />
          <Rect fill={accent} height={34} rx={3} width={30} x={52} y={152} />
          <Rect fill={accent} height={34} rx={3} width={30} x={166} y={152} />
          <Path d="M98 234v-58a26 26 0 0 1 52 0v58Z" fill={ink} />
          <Path d="M272 154c-34 30-26 58 0 58s34-28 0-58Z" fill={base} />
          <Path d="M272 234v-50m0 16 10-8M4 234h308" />
        </G>
        <Path d="M124 176a9 9 0 0 1 4 17l3 15h-14l3-15a9 9 0 0 1 4-17Z" fill={base} />
      </Svg>
    </View>
  );
};

export { Drawing };
