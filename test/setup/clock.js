// The clock runs from a Wednesday noon, so that no test crosses midnight or the start of a week.
const START_TIME = Date.parse('2027-01-13T12:00:00Z');

const getSystemTime = Date.now;
const offsetMs = START_TIME - getSystemTime();

Date.now = () => getSystemTime() + offsetMs;
global.Date = new Proxy(Date, {
  construct: (SystemDate, dateArguments, newTarget) =>
    Reflect.construct(
      SystemDate,
      dateArguments.length > 0 ? dateArguments : [Date.now()],
      newTarget,
    ),
});
