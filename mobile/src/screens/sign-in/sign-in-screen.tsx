import { useState } from 'react';
import { CodeStep } from './code-step';
import { EmailStep } from './email-step';

export function SignInScreen() {
  const [{ email, isSent }, setStep] = useState({ email: '', isSent: false });
  return isSent ? (
    <CodeStep email={email} onBack={() => setStep({ email, isSent: false })} />
  ) : (
    <EmailStep initial={email} onSent={(address) => setStep({ email: address, isSent: true })} />
  );
}
