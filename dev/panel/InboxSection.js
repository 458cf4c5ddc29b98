import axios from 'axios';
import {useEffect, useState} from 'react';
import strings from 'localization/strings';
import useStoreState from '../preview/useStoreState';
import {Section} from './controls';

const POLL_INTERVAL_MS = 1500;
const VISIBLE_ITEM_COUNT = 4;

const loadSignInEmails = async ({server, services}) => {
  if (await services.secureStorage.getSessionToken()) {
    return [];
  }
  const {data} = await axios.get(`${server.baseUrl}/dev/emails`);
  return data.slice(0, VISIBLE_ITEM_COUNT);
};

const InboxSection = ({phone}) => {
  const [emails, setEmails] = useState([]);
  const {delivered} = useStoreState(phone.notifications);

  useEffect(() => {
    const intervalId = setInterval(
      () => loadSignInEmails(phone).then(setEmails),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
  }, [phone]);

  return (
    <Section title="Inbox">
      {emails.length + delivered.length === 0 && (
        <p className="hint">Sign-in codes and notifications appear here.</p>
      )}
      {emails.map(({email, code, sentAt}) => (
        <p className="field" key={sentAt}>
          Code for {email}
          <output aria-label="Sign-in code">{code}</output>
        </p>
      ))}
      {delivered
        .slice(-VISIBLE_ITEM_COUNT)
        .reverse()
        .map(({title, wallTimeMs}, index) => (
          <p className="field" key={index}>
            <span>{title}</span>
            <time className="hint">{strings.time.formatTime(wallTimeMs)}</time>
          </p>
        ))}
    </Section>
  );
};

export default InboxSection;
