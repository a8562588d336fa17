export const DESK_WINDOW = { viewport: { width: 1280, height: 800 } };
