/** Returns the platforms for which this server has push and store credentials. */
export function getCapabilities({ pushGateway, receiptVerifier }) {
  return { push_platforms: pushGateway.platforms, billing_platforms: receiptVerifier.platforms };
}
