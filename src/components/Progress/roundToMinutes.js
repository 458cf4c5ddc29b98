const roundToMinutes = seconds => Math.round(seconds / 60);

export default roundToMinutes;
