import type { Picture } from '@tidecall/domain/pictures/picture';
import type { ReactNode } from 'react';
import { Path, Svg } from './svg';

export interface DrawingProps {
  picture: Picture;
  /** The side of its square. Without one it fills its parent. */
  size?: number;
}

export function Drawing({ picture, size }: DrawingProps): ReactNode {
  return (
    <Svg
      aria-hidden
      width={size ?? '100%'}
      height={size ?? '100%'}
      viewBox={`0 0 ${picture.width} ${picture.height}`}
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      {picture.shapes.map((shape, index) => (
        <Path key={index} {...shape} />
      ))}
    </Svg>
  );
}
