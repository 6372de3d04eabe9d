/* eslint-disable-next-line @typescript-eslint/no-require-imports -- Babel loads its plugins as CommonJS. */
const icons = require('@mdi/js');

/** Babel plugin: an import from @mdi/js becomes the icon's path, so only icons in use are shipped (of 2.7 MB). */
module.exports = ({ types }) => ({
  visitor: {
    ImportDeclaration(path) {
      if (path.node.source.value !== '@mdi/js') return;
      const constants = path.node.specifiers.map(({ imported, local }) => {
        const outline = icons[imported?.name];
        if (!outline) throw path.buildCodeFrameError(`@mdi/js has no icon "${(imported ?? local).name}".`);
        path.scope.removeBinding(local.name);
        return types.variableDeclarator(types.identifier(local.name), types.stringLiteral(outline));
      });
      const [declaration] = path.replaceWith(types.variableDeclaration('const', constants));
      path.scope.registerDeclaration(declaration);
    },
  },
});
