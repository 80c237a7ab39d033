export function createExchangeFakes(_core) {
  return {};
}
