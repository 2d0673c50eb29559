// @babel/traverse 7.29.20 sets binding.constant = false for imports, which disables import
// forwarding in react-native-worklets 0.10.x. `npm run test:bundle` fails without this plugin.
function markImportsConstant() {
  return {
    visitor: {
      Function(path) {
        const directives = path.node.body.directives ?? [];
        if (!directives.some((directive) => directive.value.value === 'worklet')) return;
        for (const binding of Object.values(path.scope.getProgramParent().bindings)) {
          if (binding.kind === 'module' && binding.constantViolations.length === 0) {
            binding.constant = true;
          }
        }
      },
    },
  };
}

module.exports = function configureBabel(api) {
  const platform = api.caller((caller) => caller?.platform);
  const bundleMode = !api.env('test') && (platform === 'ios' || platform === 'android');
  return {
    // With only `worklets: false`, the preset adds the Reanimated alias of the same plugin.
    presets: [['babel-preset-expo', { worklets: false, reanimated: false }]],
    plugins: [
      markImportsConstant,
      [
        'react-native-worklets/plugin',
        { bundleMode, importForwarding: { relativePaths: ['src/services'] } },
      ],
    ],
  };
};
