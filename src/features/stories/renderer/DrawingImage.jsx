import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';

import { getStrokePath, STROKE_PATH_PROPS } from './strokePath';

export const DrawingImage = memo(function DrawingImage({ drawing, width, height }) {
  return (
    <Svg width={width} height={height} viewBox={`0 0 ${drawing.width} ${drawing.height}`}>
      {drawing.strokes.map((stroke, index) => (
        <Path
          key={index}
          d={getStrokePath(stroke.points)}
          stroke={stroke.color}
          strokeWidth={stroke.width}
          {...STROKE_PATH_PROPS}
        />
      ))}
    </Svg>
  );
});
