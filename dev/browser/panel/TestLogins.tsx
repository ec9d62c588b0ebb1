import type {FC} from 'react';
import testLogins from '../../testLogins.json';

const typeIntoApp = (autocomplete: string, text: string): void => {
  const appDocument = document.querySelector('iframe')?.contentDocument;
  const input = appDocument?.querySelector<HTMLInputElement>(
    `[autocomplete=${autocomplete}]`,
  );
  if (input) {
    input.focus();
    input.select();
    // Unlike setting `value`, this raises the input event that React listens for.
    input.ownerDocument.execCommand('insertText', false, text);
  }
};

const fillLoginForm = (login: string): void => {
  typeIntoApp('username', login);
  typeIntoApp('current-password', testLogins.password);
};

const TestLogins: FC = () => (
  <fieldset>
    <legend>Test logins</legend>
    <p>
      Invented people. Each button fills the sign-in form, with the password{' '}
      <code>{testLogins.password}</code>.
    </p>
    {testLogins.accounts.map(({login, description}) => (
      <div key={login} className="row">
        {description}
        <button onClick={() => fillLoginForm(login)}>{login}</button>
      </div>
    ))}
  </fieldset>
);

export default TestLogins;
