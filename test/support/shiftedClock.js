// Loaded before the production server, which has only the system's clock, to start that clock at START_AT.
const shift = Date.parse(process.env.START_AT) - Date.now();
const { now } = Date;

Date.now = () => now() + shift;
globalThis.Date = new Proxy(Date, {
  construct: (SystemDate, args, kind) =>
    Reflect.construct(SystemDate, args.length ? args : [Date.now()], kind),
});
