export const en = {
  unreachable: 'You are offline. Check your connection, then try again.',
  timeout: 'That took too long. Try again.',
  otherTab: 'This needs the app’s other open tab. Use that one, or close it and try again.',
  unknown: 'Something went wrong. Try again.',
};
