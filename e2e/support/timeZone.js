/** Returns a zone in which it is daytime now, so that no test crosses midnight or a week's end. */
function getDaytimeZone() {
  const utcHour = new Date().getUTCHours();
  return utcHour >= 6 && utcHour < 18 ? 'UTC' : 'Pacific/Auckland';
}

module.exports = { getDaytimeZone };
