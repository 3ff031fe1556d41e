// Counts a driver's open sources, by which it can tell "full" from "broken".

export const createSourceCounter = () => {
  const open = new Set();
  return {
    count: () => open.size,
    /** The same source, counted until it is closed. */
    add(source) {
      open.add(source);
      return {
        ...source,
        close() {
          open.delete(source);
          return source.close();
        },
      };
    },
  };
};
