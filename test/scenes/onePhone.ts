/** An `open` for a series of scenes, which closes each phone as the next is opened. */
export function onePhone(open) {
  let phone;
  return async (account, options) => {
    await phone?.close();
    return (phone = await open(account, options));
  };
}
