// The cropping window, which H.264 and H.265 write in the same way.

const CHROMA_420 = 1;
const CHROMA_422 = 2;

/** The picture's size once the window, if there is one, is taken off. */
export const readCroppedSize = (reader, coded, chromaFormat, fields = 1) => {
  if (!reader.flag()) {
    return coded;
  }
  const unitX = [CHROMA_420, CHROMA_422].includes(chromaFormat) ? 2 : 1;
  const unitY = (chromaFormat === CHROMA_420 ? 2 : 1) * fields;
  const readBothEdges = () => reader.unsigned() + reader.unsigned();
  return {
    width: coded.width - unitX * readBothEdges(),
    height: coded.height - unitY * readBothEdges(),
  };
};
