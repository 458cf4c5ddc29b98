<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Your Foxleaf sign-in code</title>
  </head>
  <body style="margin: 0; padding: 32px 16px; background: #FBF6EE; color: #10211E; font-family: Poppins, 'Segoe UI', Helvetica, Arial, sans-serif;">
    <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width: 440px;">
      <tr>
        <td style="padding: 22px 28px; border-radius: 24px 24px 0 0; background: #1F443D; color: #FFF4E2; font-size: 22px; font-weight: 700;">Foxleaf</td>
      </tr>
      <tr>
        <td style="padding: 28px; border: 1px solid #EAE2D5; border-top: 0; border-radius: 0 0 24px 24px; background: #FFFFFF;">
          <h1 style="margin: 0 0 8px; font-size: 22px;">Your sign-in code</h1>
          <p style="margin: 0; font-size: 16px; line-height: 24px;">Enter it in the app within $lifetime_minutes minutes. It works once.</p>
          <p style="margin: 24px 0; padding: 18px 0; border-radius: 16px; background: #FFE8E3; font-size: 34px; font-weight: 700; letter-spacing: 8px; text-align: center;">$code</p>
          <p style="margin: 0; color: #5C6965; font-size: 14px; line-height: 21px;">If you didn't ask for this code, you can ignore this email.</p>
        </td>
      </tr>
    </table>
  </body>
</html>
