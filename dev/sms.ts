import type { SmsSender } from '../server/adapters/sms';
import { recordMessage } from './messages';

/** The module that SMS_MODULE names in development. Its texts go to the dev page. */
const sender: SmsSender = {
  async send(sms) {
    recordMessage({ channel: 'SMS', ...sms });
  },
};

export default sender;
