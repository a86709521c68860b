/** Creates the repository behind the health check. */
export function createHealthRepository(query) {
  return {
    async checkConnection() {
      await query('SELECT 1');
    },
  };
}
