export interface ScenePalette {
  disc: string;
  ink: string;
  water: string;
  paper: string;
  accent: string;
}

/** The weight of every outline in a scene. */
export const PEN = 3;
