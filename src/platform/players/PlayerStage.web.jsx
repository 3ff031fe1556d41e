// In a browser each tile has its own canvas, so the players share nothing.
export const PlayerStage = ({children}) => children;
