const SHIPPED_CODE = '^(contract/src|backend/src|frontend/(src|App\\.tsx|index\\.ts))';

module.exports = {
  forbidden: [
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    {
      name: 'no-dev-or-test-imports-in-shipped-code',
      severity: 'error',
      from: { path: SHIPPED_CODE },
      to: { path: '^(dev|test|(contract|backend|frontend)/test)/' },
    },
    {
      name: 'no-imports-between-app-and-server',
      severity: 'error',
      from: { path: '^(contract|backend|frontend)/src' },
      to: { path: '^(backend|frontend)/', pathNot: '^$1/' },
    },
    {
      name: 'only-entries-import-adapters',
      severity: 'error',
      from: {
        path: SHIPPED_CODE,
        pathNot:
          '^(backend/src/(adapters/|server\\.ts|admin\\.ts)|frontend/(index\\.ts|src/services/device/phone/))',
      },
      to: { path: '^(backend/src/adapters|frontend/src/services/device/phone)/' },
    },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '(^|/)(node_modules|dist|android|ios)/' },
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'default'] },
  },
};
