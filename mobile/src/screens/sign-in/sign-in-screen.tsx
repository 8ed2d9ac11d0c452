import { useEffect, useState } from 'react';
import { awaitedCode } from '@/services/awaited-code';
import { CodeStep } from './code-step';
import { EmailStep } from './email-step';

export function SignInScreen() {
  const [{ email, isSent }, setStep] = useState({ email: '', isSent: false });
  useEffect(() => {
    void awaitedCode.read().then((sentTo) => sentTo && setStep({ email: sentTo, isSent: true }));
  }, []);

  const showCode = (address: string) => {
    void awaitedCode.keep(address);
    setStep({ email: address, isSent: true });
  };
  const showEmail = () => {
    void awaitedCode.forget();
    setStep({ email, isSent: false });
  };
  return isSent ? (
    <CodeStep email={email} onBack={showEmail} />
  ) : (
    <EmailStep initial={email} onSent={showCode} />
  );
}
