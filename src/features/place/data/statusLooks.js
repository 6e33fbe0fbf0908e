// Each status differs by icon as well as by colour.
export const STATUS_LOOKS = {
  independent: { icon: 'check-circle', tone: 'accent', short: 'Confirmed' },
  independent_unverified: {
    icon: 'home',
    tone: 'accent',
    short: 'Likely local',
  },
  chain: { icon: 'circle-o', tone: 'neutral', short: 'Chain' },
  private_equity: { icon: 'exclamation-circle', tone: 'danger', short: 'PE' },
};
