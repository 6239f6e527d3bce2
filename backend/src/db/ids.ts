export const idsOf = (rows: { id: string }[]) => rows.map(row => row.id);
