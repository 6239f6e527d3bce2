/** A manager's calls about a branch's report. */
export function reportsOf(manager, branch) {
  async function get(path) {
    const { status, body } = await manager.get(
      `/branches/${branch.id}/${path}`,
    );
    if (status !== 200) throw new Error(`${path} answered ${status}`);
    return body;
  }
  /** Every page of a list. */
  async function rows(list, query = '', cursor = '0') {
    const { items, nextCursor } = await get(
      `report/rows?list=${list}&cursor=${cursor}&${query}`,
    );
    return nextCursor
      ? [...items, ...(await rows(list, query, nextCursor))]
      : items;
  }
  return {
    report: (query = '') => get(`report?${query}`),
    rows,
    names: async (list, query = '') =>
      (await rows(list, query)).map(row => row.name),
    file: (query = '') => get(`report/xlsx?${query}`),
    find: async q =>
      (await get(`children/search?q=${encodeURIComponent(q)}`)).items,
  };
}
