import { readFileSync } from 'node:fs';

export interface Part {
  x: number;
  y: number;
  angle: number;
  shapes: string[];
}

export interface Face {
  eyes: string;
  expression: string;
}

/** The y coordinate of the soles in the mascot SVG files. */
export const SOLE_Y = 204;

const SHAPE_PATTERN = /<[^<>]+\/>/g;
const PART_PATTERN = /<g transform="translate\((\S+) (\S+)\) rotate\((\S+)\)">(.*?)<\/g>/gs;

/** Returns the markup of a shape, or of a group with at most one level of nested groups. */
function readElement(stage: string, id: string): string {
  const filePath = `art/mascot/${stage}.svg`;
  const pattern = new RegExp(`<\\w+ id="${id}"[^>]*/>|<g id="${id}"(?:<g.*?</g>|.)*?</g>`, 's');
  const match = readFileSync(filePath, 'utf8').match(pattern);
  if (!match) {
    throw new Error(`${filePath} has no element with id "${id}"`);
  }
  return match[0];
}

function parseShapes(markup: string): string[] {
  return Array.from(markup.matchAll(SHAPE_PATTERN), ([shape]) => shape);
}

function readParts(stage: string, id: string): Part[] {
  return Array.from(readElement(stage, id).matchAll(PART_PATTERN), ([markup, x, y, angle]) => ({
    x: Number(x),
    y: Number(y),
    angle: Number(angle),
    shapes: parseShapes(markup),
  }));
}

function readFace(stage: string): Face {
  return { eyes: readElement(stage, 'eyes'), expression: readElement(stage, 'expression') };
}

export const FACES = {
  determined: readFace('determined'),
  cheerful: readFace('cheerful'),
  celebrating: readFace('celebrating'),
  nudge: readFace('nudge'),
};

const headShapes = parseShapes(readElement('cheerful', 'head').replace(/<g id="eyes".*/s, ''));

export const PARTS = {
  shadow: readElement('cheerful', 'shadow'),
  tail: readElement('cheerful', 'tail'),
  neck: readElement('cheerful', 'neck'),
  shell: readElement('cheerful', 'shell'),
  headbandKnot: headShapes.slice(0, 1).join(''),
  head: headShapes.slice(1).join(''),
  farLegs: readParts('cheerful', 'farLegs'),
  nearLegs: readParts('cheerful', 'nearLegs'),
  /** Ordered from the top of the stack to the bottom. */
  parcels: readParts('pleading', 'debtIndicators').reverse(),
  sparkles: readElement('celebrating', 'effects'),
};
