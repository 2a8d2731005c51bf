// Jest lays nothing out, and FlashList draws no item until it knows these sizes.
const viewport = () => ({ x: 0, y: 0, width: 390, height: 844 });

module.exports = {
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: viewport,
  measureFirstChildLayout: viewport,
  measureItemLayout: () => ({ ...viewport(), height: 100 }),
};
