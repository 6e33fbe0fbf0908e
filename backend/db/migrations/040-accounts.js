export async function up(db) {
  await db.schema
    .createTable('users')
    .addColumn('id', 'text', column => column.primaryKey())
    .addColumn('provider', 'text', column => column.notNull())
    .addColumn('subject', 'text', column => column.notNull())
    .addColumn('email', 'text', column => column.notNull())
    .addColumn('password_hash', 'text')
    .addColumn('role', 'text', column => column.notNull())
    .addColumn('created_at', 'text', column => column.notNull())
    .addUniqueConstraint('users_identity', ['provider', 'subject'])
    .execute();

  await db.schema
    .createTable('sessions')
    .addColumn('token_hash', 'text', column => column.primaryKey())
    .addColumn('user_id', 'text', column =>
      column.notNull().references('users.id').onDelete('cascade'),
    )
    .addColumn('expires_at', 'text', column => column.notNull())
    .execute();

  await db.schema
    .createTable('sign_in_attempts')
    .addColumn('email_hash', 'text', column => column.primaryKey())
    .addColumn('attempts', 'integer', column => column.notNull())
    .addColumn('expires_at', 'text', column => column.notNull())
    .execute();

  for (const [table, column] of [
    ['sessions', 'user_id'],
    ['sessions', 'expires_at'],
    ['sign_in_attempts', 'expires_at'],
  ]) {
    await db.schema
      .createIndex(`${table}_by_${column}`)
      .on(table)
      .column(column)
      .execute();
  }
}
