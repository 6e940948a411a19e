const SCREEN = { x: 0, y: 0, width: 360, height: 1200 };

/** FlashList measures its views, which have no size under Jest. This screen holds 20 children. */
export const listLayout = {
  measureParentSize: () => SCREEN,
  measureFirstChildLayout: () => SCREEN,
  measureItemLayout: () => ({ ...SCREEN, height: 68 }),
};
