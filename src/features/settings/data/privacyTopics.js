// The long form is docs/privacy.md. Change the two together.
export const PRIVACY_TOPICS = [
  {
    icon: 'ban',
    title: 'Free, with no ads',
    text: 'The app is free to use. It shows no ads, has no analytics or tracking, and we do not sell account data.',
  },
  {
    icon: 'location-arrow',
    title: 'Your location stays on this device',
    text: 'It is used to center the map and rank by distance. Your last location, saved places and recently viewed areas are kept on this device only.',
  },
  {
    icon: 'map-o',
    title: 'The area you view is seen',
    text: 'To load places, the app asks our server for fixed grid squares, the smallest about 2 by 3 miles. So our server sees your IP address, which area you view, which is often where you are, and which top list you open. In the phone app Mapbox draws the map, and sees your IP address and the area in view, down to the block when you zoom in.',
  },
  {
    icon: 'search',
    title: 'What you search for is sent',
    text: 'Shops are matched on this device, but the text you type also goes to our server, with a grid square, to look up addresses. We store neither searches nor viewed areas.',
  },
  {
    icon: 'user',
    title: 'If you make an account',
    text: 'We keep your e-mail address, a hash of your password or your Google id, your sessions, and your membership’s amount, dates and store receipt. We never see card details. Google learns of a Google sign-in, and the store of a purchase.',
  },
  {
    icon: 'flag',
    title: 'If you send a report',
    text: 'Reviewers see it with your e-mail address, and any pin that you placed. Once approved, its evidence link may appear on the place’s card. Deleting your account keeps your reports, with no link to you.',
  },
];
