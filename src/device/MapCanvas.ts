export type Position = {lat: number; lon: number};

export type MapCanvasProps = {lines: {positions: Position[]; color: string}[]};
