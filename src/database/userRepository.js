// The users table holds the signed-in user, or no row.

export const findUser = async transaction => {
  const [row] = await transaction.execute(
    `SELECT id, auth_provider AS authProvider, display_name AS displayName,
       created_at AS createdAt, is_premium AS premium,
       premium_expires_at AS premiumExpiresAt
     FROM users`,
  );
  return row ? {...row, premium: Boolean(row.premium)} : null;
};

export const deleteUser = transaction =>
  transaction.execute('DELETE FROM users');

export const updateEntitlement = (transaction, {premium, expiresAt}) =>
  transaction.execute(
    'UPDATE users SET is_premium = ?, premium_expires_at = ?',
    [Number(premium), expiresAt],
  );

export const replaceUser = async (transaction, user) => {
  await deleteUser(transaction);
  await transaction.execute(
    `INSERT INTO users
       (id, auth_provider, display_name, created_at, is_premium, premium_expires_at)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [
      user.id,
      user.authProvider,
      user.displayName,
      user.createdAt,
      Number(user.premium),
      user.premiumExpiresAt,
    ],
  );
};
