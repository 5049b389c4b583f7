import type { Picture } from '@tidecall/domain/pictures/picture';
import { scenePicture, type SceneName, type ScenePalette } from '@tidecall/domain/pictures/scenes';
import type { ReactNode } from 'react';

const PALETTE: ScenePalette = {
  disc: 'var(--brand-tint)',
  ink: 'var(--brand-text)',
  water: 'var(--water)',
  paper: 'var(--slab)',
  accent: 'var(--sun)',
};

export function Drawing({ picture, size }: { picture: Picture; size: number }): ReactNode {
  return (
    <svg
      xmlns="http://www.w3.org/2000/svg"
      viewBox={`0 0 ${picture.width} ${picture.height}`}
      width={size}
      height={size}
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
      aria-hidden
    >
      {picture.shapes.map((shape, index) => (
        <path key={index} {...shape} />
      ))}
    </svg>
  );
}

export function Scene({ name, size }: { name: SceneName; size: number }): ReactNode {
  return <Drawing picture={scenePicture(name, PALETTE)} size={size} />;
}
