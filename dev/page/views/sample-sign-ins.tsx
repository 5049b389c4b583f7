import type { ReactNode } from 'react';
import type { DevSettings } from '../../dev-settings';
import { OPERATOR } from '../../sample/data/people';
import { SAMPLE_ROLES, type SampleRole } from '../sample-roles';
import { Scene } from './drawing';

const ABOUT =
  'These people and their market are made up. Each button asks for an ordinary code and follows the link in its mail.';

export function SampleSignIns({ dev, problem }: { dev: DevSettings; problem?: string }): ReactNode {
  const obstacle = obstacleIn(dev);
  return (
    <section className="slab" aria-labelledby="sign-ins">
      <h2 id="sign-ins">Sample sign-ins</h2>
      <p className="muted">{obstacle ?? ABOUT}</p>
      {problem && (
        <p className="problem" role="alert">
          {problem}
        </p>
      )}
      {!obstacle && (
        <>
          {SAMPLE_ROLES.map((sample) => (
            <PersonCard key={sample.role} {...sample} />
          ))}
          <p className="muted small">
            A browser holds one sign-in, so the app asks before it switches. To be two people at
            once, open this page in a private window too.
          </p>
        </>
      )}
    </section>
  );
}

function obstacleIn(dev: DevSettings): string | undefined {
  if (dev.mail === 'real') {
    return 'Mail is going to the server that SMTP_URL names, so this page cannot read the codes. Sign in to the app with an address of your own.';
  }
  if (!dev.sample) {
    return `The sample market is off. Sign in to the app with any address, and its code shows here. The first operator is OPERATOR_EMAIL, or else ${OPERATOR.email}.`;
  }
  return undefined;
}

function PersonCard({ role, person, workplace, scene }: SampleRole): ReactNode {
  return (
    <form className="well person" method="post" action={`/open/${role}`} target="tidecall">
      <Scene name={scene} size={64} />
      <div>
        <h3>{person.name}</h3>
        <p>{workplace}</p>
        <p className="muted small">{person.email}</p>
      </div>
      <button className="button">{`Open as ${role}`}</button>
    </form>
  );
}
