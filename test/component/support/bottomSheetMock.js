const { Portal, PortalProvider } = require('@gorhom/portal');

// The library's own mock draws a sheet in place, not over its host's content.
module.exports = {
  ...require('@gorhom/bottom-sheet/mock'),
  BottomSheetModalProvider: PortalProvider,
  BottomSheetModal: ({ children }) => <Portal>{children}</Portal>,
};
