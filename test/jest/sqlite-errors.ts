// The addon keeps the error class of the first test file in a process. In later files its errors
// would not be instances of `Error`, so have it take the class again.
require("better-sqlite3/build/Release/better_sqlite3.node").isInitialized = false;
