import { AsOfTag } from '../../../components/AsOfTag';
import { ScrollContent } from '../../../components/ScrollContent';
import { useAccountQuery } from '../../../contexts/AccountContext';
import { useRefreshControl } from '../../../hooks/useRefreshControl';

/** Content read from the account, with pull to refresh and its time when offline. */
export function AccountScrollContent({ children }) {
  const accountQuery = useAccountQuery();
  const refreshControl = useRefreshControl(accountQuery);

  return (
    <ScrollContent refreshControl={refreshControl}>
      <AsOfTag query={accountQuery} />
      {children}
    </ScrollContent>
  );
}
