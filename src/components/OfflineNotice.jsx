import { Notice } from './Notice';

export function OfflineNotice(props) {
  return (
    <Notice icon="wifi" message="Offline — showing saved places" {...props} />
  );
}
