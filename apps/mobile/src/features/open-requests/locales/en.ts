export const en = {
  services: {
    tow: 'Tow',
    'jump-start': 'Jump-start',
    'flat-tyre': 'Flat tire',
    lockout: 'Lockout',
    fuel: 'Fuel',
    chip: 'Glass chip',
    crack: 'Glass crack',
  },
  statuses: { sent: 'Sent', dispatched: 'Dispatched', done: 'Done' },
  arrival: '{{provider}}, expected {{time}}',
};
