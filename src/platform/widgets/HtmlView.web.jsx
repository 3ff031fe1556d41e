// Shows a bundled page. The empty sandbox lets it run no script.
const FRAME = {flex: 1, border: 0};

export const HtmlView = ({html, title}) => (
  <iframe title={title} srcDoc={html} sandbox="" style={FRAME} />
);
