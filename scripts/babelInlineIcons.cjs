// Metro doesn't tree-shake, so importing @mdi/js would bundle all of its 3 MB of paths.
const iconPaths = require('@mdi/js');

/** A Babel plugin that replaces each import from @mdi/js with string constants. */
module.exports = ({types}) => ({
  visitor: {
    ImportDeclaration(path) {
      if (path.node.source.value !== '@mdi/js') return;
      const declarators = path.node.specifiers.map(({imported, local}) => {
        const iconPath = iconPaths[imported?.name];
        if (!iconPath)
          throw path.buildCodeFrameError(
            `${local.name} is not a named export of @mdi/js`,
          );
        return types.variableDeclarator(
          types.identifier(local.name),
          types.stringLiteral(iconPath),
        );
      });
      path.node.specifiers.forEach(({local}) =>
        path.scope.removeBinding(local.name),
      );
      path.replaceWith(types.variableDeclaration('const', declarators));
      path.scope.registerDeclaration(path);
    },
  },
});
